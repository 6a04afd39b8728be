import type { ReactElement } from 'react';
import { Caption } from '../../components/common/Caption';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useCustomNames } from '../../hooks/useCustomNames';
import type { ScreenProps } from '../../navigation/routes';

const GROUP_TITLES = {
  seizure: 'Your seizure types',
  symptom: 'Symptoms',
  side_effect: 'Side effects',
};

export function NamesScreen({ navigation }: ScreenProps<'Names'>): ReactElement {
  return (
    <Screen>
      <Caption>Tap a name to change or remove it. You add new ones while logging.</Caption>
      <QueryView query={useCustomNames()}>
        {(names) =>
          Object.entries(GROUP_TITLES).map(([kind, title]) => (
            <ListGroup key={kind} title={title}>
              {names
                .filter((name) => name.kind === kind)
                .map((name) => (
                  <ListRow
                    key={name.id}
                    title={name.label}
                    onPress={() => navigation.navigate('Name', { name })}
                  />
                ))}
            </ListGroup>
          ))
        }
      </QueryView>
    </Screen>
  );
}
