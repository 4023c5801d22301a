import facebookLogin from './facebookLogin';
import facebookPhotos from './facebookPhotos';

// PhotoSource. Every call that fails rejects with a SourceError.
//   listAlbums()                 → [{ id, name, count, coverUrl }]
//   listPhotos(albumId, cursor)  → { items, cursor }, with a null cursor on the last page
//                                  an item is { id, albumId, width, height, url, previewUrl }
//   download(photo, destPath)    writes the photo to that scratch file
//   account                      { isAvailable, isSignedIn(), signIn(), signOut() }
export default { ...facebookPhotos, account: facebookLogin };
