export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy. The user's own file is never changed. */
  release: () => void;
}

export interface FileService {
  /** Offers `json` as a file in the share sheet. Resolves when the sheet closes, whether or not it was shared. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickJsonFile: () => Promise<PickedFile | null>;
}
