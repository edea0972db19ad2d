import * as ImagePicker from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  /** `null` when the picker does not report it. */
  sizeBytes: number | null;
  /** EXIF `DateTimeOriginal`, `YYYY:MM:DD HH:mm:ss` without a time zone. */
  exifDateTime: string | null;
}

/**
 * A cancelled picker gives no photos. `photosDenied` means that the system refused access to the
 * photo storage, which the camera also needs before Android 10.
 */
type PickerResult = PickedPhoto[] | 'photosDenied';

export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickerResult>;
  /** Opens the system picker, without a permission prompt. */
  pickFromLibrary(selectionLimit: number): Promise<PickerResult>;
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

/** Matches codes such as Android's `ERR_USER_REJECTED_PERMISSIONS`. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /_PERMISSIONS?$/.test(String(error.code));
}

async function readPickerResult(
  resultPromise: Promise<ImagePicker.ImagePickerResult>,
): Promise<PickerResult> {
  try {
    return listPickedPhotos(await resultPromise);
  } catch (error) {
    if (isPermissionError(error)) return 'photosDenied';
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: () => readPickerResult(ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  pickFromLibrary(selectionLimit) {
    const options = {
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    };
    return readPickerResult(ImagePicker.launchImageLibraryAsync(options));
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listPickedPhotos(result) : [];
  },
};
