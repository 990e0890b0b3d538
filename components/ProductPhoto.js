import { Image, StyleSheet } from 'react-native';

import { usePhotoUri } from '../hooks/useCatalog';

/** Covers its parent with a product's photo. It is absent until the photo is on the phone. */
export function ProductPhoto({ photoId, style }) {
  const uri = usePhotoUri(photoId);
  // Android otherwise decodes the full photo for each thumbnail.
  return uri ? <Image source={{ uri }} resizeMethod="resize" style={[StyleSheet.absoluteFill, style]} /> : null;
}
