import { Image } from "react-native";

import logo from "../../../assets/branding/logo.png";

export function Logo({ size }: { size: number }) {
  return <Image source={logo} aria-hidden style={{ width: size, height: size }} />;
}
