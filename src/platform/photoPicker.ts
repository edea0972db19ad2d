import * as ImagePicker from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  /** `null` when the picker does not report it. */
  sizeBytes: number | null;
  /** EXIF `DateTimeOriginal`, `YYYY:MM:DD HH:mm:ss` without a time zone. */
  exifDateTime: string | null;
}

/** A cancelled picker resolves to no photos. */
export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedPhoto[]>;
  /** Opens the system picker, which needs no permission. */
  pickFromLibrary(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns the photos picked after Android destroyed the app's activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

function listPickedPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map((asset) => {
    const exifDateTime: unknown = asset.exif?.DateTimeOriginal;
    return {
      uri: asset.uri,
      sizeBytes: asset.fileSize ?? null,
      exifDateTime: typeof exifDateTime === 'string' ? exifDateTime : null,
    };
  });
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () => listPickedPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  async pickFromLibrary(selectionLimit) {
    const options = {
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    };
    return listPickedPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listPickedPhotos(result) : [];
  },
};
