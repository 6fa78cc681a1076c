export interface PhotosTables {
  photos: {
    id: string;
    uploaderId: string;
    vehicleId: string | null;
    /** When it was uploaded, until a load or vehicle takes it. */
    looseSince: Date | null;
    jpeg: Buffer;
  };
  /** A load that is posted again shares its photos with the first. */
  loadPhotos: { photoId: string; loadId: string };
}
