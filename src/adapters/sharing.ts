import { Share } from "react-native";

/** The system share sheet. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
