import {
    DOCUMENT_MEDIA_TYPES,
    MAX_STORED_DOCUMENT_BYTES,
    type ApplicationDocument,
} from "@seedhi/core/api/applications";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { and, eq, getTableColumns, notInArray } from "drizzle-orm";
import { fileTypeFromBuffer } from "file-type";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getProduct } from "../lenders/products";
import { getDraftForUpdate } from "./drafts";
import { updateApplication } from "./store";
import { applicationDocuments } from "./tables";

type DocumentRow = typeof applicationDocuments.$inferSelect;
type DocumentKey = Pick<DocumentRow, "userId" | "applicationId" | "type">;

const UPLOAD_LIMIT: QuotaLimit = {
    maxUses: 50,
    windowMs: DAY_MS,
    errorCode: "document_limit_reached",
};

function getEncryptionScope({ applicationId, type }: DocumentKey): string {
    return `document:${applicationId}:${type}`;
}

function matchDocument({ userId, applicationId, type }: DocumentKey) {
    return and(
        eq(applicationDocuments.userId, userId),
        eq(applicationDocuments.applicationId, applicationId),
        eq(applicationDocuments.type, type),
    );
}

function describeDocument(
    { cipher }: Context,
    row: Omit<DocumentRow, "encryptedContent">,
): ApplicationDocument & { applicationId: string } {
    const { applicationId, type, mediaType, byteCount } = row;
    const fileName = cipher.decrypt(row.encryptedFileName, getEncryptionScope(row)).toString();
    return { applicationId, type, fileName, mediaType, byteCount };
}

/** Lists the documents of one application, or of all of the user's, without reading their content. */
export async function listDocuments(context: Context, userId: string, applicationId?: string) {
    const { encryptedContent, ...columns } = getTableColumns(applicationDocuments);
    const rows = await context.db
        .select(columns)
        .from(applicationDocuments)
        .where(
            and(
                eq(columns.userId, userId),
                applicationId ? eq(columns.applicationId, applicationId) : undefined,
            ),
        )
        .orderBy(columns.type);
    return rows.map((row) => describeDocument(context, row));
}

function decryptDocument(context: Context, row: DocumentRow) {
    const content = context.cipher.decrypt(row.encryptedContent, getEncryptionScope(row));
    return { ...describeDocument(context, row), content };
}

export async function readDocument(context: Context, key: DocumentKey) {
    const [row] = await context.db.select().from(applicationDocuments).where(matchDocument(key));
    if (!row) throw new ApiError("not_found");
    return decryptDocument(context, row);
}

export function exportDocument(context: Context, row: DocumentRow): object {
    const { content, ...document } = decryptDocument(context, row);
    return { ...document, contentBase64: content.toString("base64") };
}

async function requireStorageSpace(
    transaction: Context,
    userId: string,
    byteCount: number,
): Promise<void> {
    const documents = await listDocuments(transaction, userId);
    const storedByteCount = documents.reduce((total, document) => total + document.byteCount, 0);
    if (storedByteCount + byteCount > MAX_STORED_DOCUMENT_BYTES)
        throw new ApiError("document_storage_full");
}

export async function saveDocument(
    context: Context,
    { userId, applicationId, type }: DocumentKey,
    { fileName, content }: { fileName: string; content: Buffer },
): Promise<void> {
    const mediaType = (await fileTypeFromBuffer(content))?.mime;
    if (!mediaType || !DOCUMENT_MEDIA_TYPES.includes(mediaType))
        throw new ApiError("document_format_unsupported");

    await runInTransaction(context, async (transaction) => {
        const { db, cipher, clock } = transaction;
        const draft = await getDraftForUpdate(transaction, userId, applicationId);
        const { requiredDocuments } = await getProduct(transaction, draft.productId);
        if (!requiredDocuments.includes(type))
            throw createFieldError("type", "document_not_required");
        await consumeQuota(transaction, `document-upload:${userId}`, [UPLOAD_LIMIT]);

        const key = { userId, applicationId: draft.id, type };
        const values = {
            mediaType,
            byteCount: content.length,
            encryptedFileName: cipher.encrypt(fileName, getEncryptionScope(key)),
            encryptedContent: cipher.encrypt(content, getEncryptionScope(key)),
            uploadedAt: clock.now(),
        };
        await db.delete(applicationDocuments).where(matchDocument(key));
        await requireStorageSpace(transaction, userId, content.length);
        await db.insert(applicationDocuments).values({ ...key, ...values });
        await updateApplication(transaction, draft, { updatedAt: clock.now() });
    });
}

export function removeDocument(context: Context, key: DocumentKey): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        await getDraftForUpdate(transaction, key.userId, key.applicationId);
        await transaction.db.delete(applicationDocuments).where(matchDocument(key));
    });
}

export async function deleteDocuments(
    { db }: Context,
    applicationId: string,
    { exceptTypes = [] }: { exceptTypes?: DocumentType[] } = {},
): Promise<void> {
    await db
        .delete(applicationDocuments)
        .where(
            and(
                eq(applicationDocuments.applicationId, applicationId),
                notInArray(applicationDocuments.type, exceptTypes),
            ),
        );
}
