import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../common/ListRow';

export function FirstAidRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="heart-outline"
      title="Seizure first aid"
      detail="Show this to someone nearby"
      onPress={() => navigation.navigate('FirstAid')}
    />
  );
}
