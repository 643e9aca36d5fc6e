import type { PlaceFormValues } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { RADII } from '../../../../constants/theme';
import { useIllustrationId } from '../../../../hooks/catalog/useIllustrationId';
import { SectionHeader } from '../../../common/SectionHeader';
import { Illustration } from '../../../places/Illustration';

export function IllustrationField({ placeId }: { placeId: string }) {
  const navigation = useNavigation();
  const { control } = useFormContext<PlaceFormValues>();
  const [illustrationId, categoryId] = useWatch({ control, name: ['illustrationId', 'categoryId'] });
  const displayedId = useIllustrationId({ illustrationId, categoryId });
  return (
    <>
      <SectionHeader
        title={PLACE_FIELDS.illustrationId.label}
        subtitle="Shown when there is no photo or no signal"
        action={{
          label: 'Change',
          accessibilityLabel: 'Change illustration',
          onPress: () => navigation.navigate('EditorIllustration', { placeId }),
        }}
      />
      <View style={styles.frame}>
        <Illustration illustrationId={displayedId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 190, borderRadius: RADII.photo, overflow: 'hidden' } });
