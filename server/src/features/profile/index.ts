import { getAccountEndpoint, saveProfileEndpoint } from "@seedhi/core/api/profile";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { defineUserData } from "../../platform/userData";
import { getAccount, saveProfile } from "./service";
import { users } from "./tables";
import { decodeUser } from "./users";

export const profileFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(getAccountEndpoint, ({ userId }) => getAccount(context, userId));
        router.addRoute(saveProfileEndpoint, ({ userId, body }) =>
            saveProfile(context, userId, body),
        );
    },
    userData: [
        defineUserData({
            table: users,
            matchUser: (userId) => eq(users.id, userId),
            retention: null,
            exportRow: decodeUser,
        }),
    ],
};
