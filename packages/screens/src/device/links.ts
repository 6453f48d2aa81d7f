/** Hands over to the device's other apps. Each rejects when there is no such app. */
export interface Links {
  /** Takes digits, with a leading `+` if there is one. */
  call: (phoneNumber: string) => Promise<unknown>;
  /** Takes `lat,lng` or an address. */
  navigate: (destination: string) => Promise<unknown>;
}
