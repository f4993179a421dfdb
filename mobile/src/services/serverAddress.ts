export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address)
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address when building the phone app.",
    );
  return address;
}
