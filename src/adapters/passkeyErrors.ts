/** The iOS module of react-native-passkeys refuses every request without enrolled biometrics. */
export class MissingBiometricsError extends Error {}
