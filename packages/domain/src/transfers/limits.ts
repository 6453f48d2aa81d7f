const MB = 1024 * 1024;

/** What one import may hold. Together they bound the memory that a file can make the server use. */
export const importLimits = {
  fileBytes: 50 * MB,
  unpackedBytes: 250 * MB,
  characters: 50 * MB,
  rows: 200_000,
  columns: 200,
  cells: 4_000_000,
  /** Each new user's password is hashed, which is slow on purpose. */
  users: 5000,
};
