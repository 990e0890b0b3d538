import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { ProductPhoto } from '../../components/ProductPhoto';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useServices';
import { colors, layout, radii } from '../../theme';

/** Edits the `photo` value of the product form. */
export function PhotoField({ value: photo, onChange }) {
  const { t } = useTranslation();
  const { camera, photos } = useDevice();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function offerCameraSettings() {
    const isConfirmed = await requestConfirmation({
      icon: 'camera-outline',
      title: t('products.photo.cameraDenied.title'),
      message: t('products.photo.cameraDenied.message'),
      confirmLabel: t('products.photo.cameraDenied.confirm'),
    });
    if (isConfirmed) {
      await camera.openSettings();
    }
  }

  const [pickPhoto] = useAction(async (source) => {
    if (source === 'camera' && !(await camera.requestPermission())) {
      await offerCameraSettings();
      return;
    }
    const pickedPhoto = await photos.pickPhoto(source);
    if (pickedPhoto) {
      onChange(pickedPhoto);
    }
  });

  const actions = [
    { icon: 'camera-outline', title: t('products.photo.take'), onPress: () => pickPhoto('camera') },
    { icon: 'images-outline', tone: 'blue', title: t('products.photo.choose'), onPress: () => pickPhoto('library') },
    photo && { icon: 'trash-outline', tone: 'red', title: t('products.photo.remove'), onPress: () => onChange(null) },
  ];

  return (
    <>
      <Touchable
        label={t(photo ? 'products.photo.change' : 'products.photo.add')}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.tile, !photo && styles.empty]}
      >
        <Icon name="camera-outline" size={24} color={colors.primaryDark} />
        <Text variant="pill" color={colors.primaryDark}>
          {t('products.photo.title')}
        </Text>
        {photo?.photoId && <ProductPhoto photoId={photo.photoId} />}
        {photo?.uri && <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={t('products.photo.title')} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...layout.center,
    width: 74,
    height: 74,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
});
