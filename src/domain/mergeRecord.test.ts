import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import type { Photo } from './bowlRecord';
import { mergeRecord } from './mergeRecord';

const EARLIER = '2024-05-06T03:00:00.000Z';
const LATER = '2024-05-06T03:00:00.001Z';
const MISSING_PHOTO = buildPhoto();

function hasFile(photo: Photo) {
  return photo !== MISSING_PHOTO;
}

describe('fields', () => {
  it('takes the archived record when the phone lacks it', () => {
    const archived = buildBowlRecord({ photos: [buildPhoto()] });

    expect(mergeRecord(undefined, archived, hasFile)).toEqual(archived);
  });

  it.each([
    ['archived', 'it is later', EARLIER, LATER],
    ['local', 'it is later', LATER, EARLIER],
    ['archived', 'updatedAt is equal', EARLIER, EARLIER],
    ['local', 'it is later but its text sorts first', LATER, '2024-05-06T11:00:00+09:00'],
  ])('keeps the %s version when %s', (expectedNote, _condition, localTime, archivedTime) => {
    const local = buildBowlRecord({ note: 'local', updatedAt: localTime });
    const archived = buildBowlRecord({ note: 'archived', updatedAt: archivedTime });

    expect(mergeRecord(local, archived, hasFile).note).toBe(expectedNote);
  });
});

describe('photos', () => {
  it('gives the archived photos to a later local version that has none', () => {
    const local = buildBowlRecord({ note: 'local', updatedAt: LATER });
    const archived = buildBowlRecord({ photos: [buildPhoto()], updatedAt: EARLIER });

    expect(mergeRecord(local, archived, hasFile)).toEqual({ ...local, photos: archived.photos });
  });

  it('gives the archived photos to a later local version whose files are all missing', () => {
    const local = buildBowlRecord({ photos: [MISSING_PHOTO], updatedAt: LATER });
    const archived = buildBowlRecord({ photos: [buildPhoto()], updatedAt: EARLIER });

    expect(mergeRecord(local, archived, hasFile).photos).toEqual(archived.photos);
  });

  it('keeps the local photos when a later archived version has none', () => {
    const local = buildBowlRecord({ photos: [buildPhoto()], updatedAt: EARLIER });
    const archived = buildBowlRecord({ note: 'archived', updatedAt: LATER });

    expect(mergeRecord(local, archived, hasFile)).toEqual({ ...archived, photos: local.photos });
  });

  it('keeps the local photos when the files of a later archived version are all missing', () => {
    const local = buildBowlRecord({ photos: [buildPhoto()], updatedAt: EARLIER });
    const archived = buildBowlRecord({ photos: [MISSING_PHOTO], updatedAt: LATER });

    expect(mergeRecord(local, archived, hasFile).photos).toEqual(local.photos);
  });

  it('does not bring back one of several photos that a later edit removed', () => {
    const archived = buildBowlRecord({ photos: [buildPhoto(), buildPhoto()], updatedAt: EARLIER });
    const local = buildBowlRecord({ photos: archived.photos.slice(1), updatedAt: LATER });

    expect(mergeRecord(local, archived, hasFile).photos).toEqual(local.photos);
  });

  it('keeps the longer photo list on a tie', () => {
    const local = buildBowlRecord({ photos: [buildPhoto(), buildPhoto()] });
    const archived = { ...local, photos: local.photos.slice(1) };

    expect(mergeRecord(local, archived, hasFile).photos).toEqual(local.photos);
  });

  it('omits an archived photo whose file is missing', () => {
    const photo = buildPhoto();
    const archived = buildBowlRecord({ photos: [MISSING_PHOTO, photo] });

    expect(mergeRecord(undefined, archived, hasFile).photos).toEqual([photo]);
  });
});
