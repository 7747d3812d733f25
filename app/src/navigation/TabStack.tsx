import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { featureScreens, type FeatureRoutes } from "./routes";

const Stack = createNativeStackNavigator();

interface TabStackProps {
    initialRouteName: keyof FeatureRoutes;
}

/** Every tab can push every screen, so the tab bar stays visible and Back retraces the path. */
export default function TabStack({ initialRouteName }: TabStackProps) {
    return (
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
            {Object.entries(featureScreens).map(([name, getComponent]) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    getComponent={getComponent as () => ComponentType}
                />
            ))}
        </Stack.Navigator>
    );
}
