import facebookLogin from './facebookLogin';
import facebookPhotos from './facebookPhotos';

// PhotoSource. Every call that fails rejects with a SourceError. A photo is
// { id, albumId, width, height, url, previewUrl }.
//   listAlbums({ signal })
//       → [{ id, name, count, cover }], where `cover` is a photo or null
//   listPhotos(albumId, cursor, { signal })
//       → { items, cursor }: photos, with a null cursor on the last page
//   download(photo, destPath, { signal, onProgress })
//       writes the photo to that scratch file; `onProgress` gets a share from 0 to 1
//   account
//       { isAvailable, isSignedIn(), signIn(), signOut() }
export default { ...facebookPhotos, account: facebookLogin };
