export interface PickedSpreadsheet {
  name: string;
  sizeBytes: number;
  read: () => Promise<ArrayBuffer>;
}

/** Opens the system's file chooser. It gives nothing when the user cancels. */
export type PickSpreadsheet = () => Promise<PickedSpreadsheet | undefined>;
