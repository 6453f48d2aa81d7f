/** A new user's temporary password. Only its hash is stored, so it can be shown just once. */
export interface FirstPassword {
  username: string;
  name: string;
  password: string;
}
