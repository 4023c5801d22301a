import facebookLogin from './facebookLogin';
import facebookPhotos from './facebookPhotos';

// PhotoSource. Every call that fails rejects with a SourceError.
//   listAlbums()                 → [{ id, name, count, coverUrl }]
//   listPhotos(albumId, cursor)  → { items: [{ id, albumId, width, height, url, previewUrl }], cursor }
//   download(photo, destPath)    writes the photo to that scratch file
//   account                      { isAvailable, isSignedIn(), signIn(), signOut() }
export default { ...facebookPhotos, account: facebookLogin };
