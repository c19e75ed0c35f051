import { EmailCodeScreen } from "@/screens/sign-in/EmailCodeScreen";
import { SignInScreen } from "@/screens/sign-in/SignInScreen";

import { renderScreenLayout } from "./screenLayout";
import { Stack } from "./stack";

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  );
}
