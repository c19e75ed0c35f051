import { EmailCodeScreen } from "@/screens/sign-in/EmailCodeScreen";
import { SignInScreen } from "@/screens/sign-in/SignInScreen";

import { Stack } from "./stack";

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  );
}
