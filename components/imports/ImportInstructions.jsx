import { buildImportTemplate, listFieldLabels } from '@gatebook/domain/imports';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteTime } from '../../hooks/useSiteTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DetailPanel from '../common/DetailPanel';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

/** @param {import('./importKinds').ImportKind} props.kind */
export default function ImportInstructions({ kind }) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const siteTime = useSiteTime();
  const [shareTemplate] = useCommand(() =>
    sharing.shareTextFile({
      fileName: `gatebook-${kind.name}.csv`,
      mimeType: 'text/csv',
      text: buildImportTemplate(kind),
    })
  );

  return (
    <>
      <Card>
        <AppText variant="title">{kind.headline}</AppText>
        <AppText variant="secondary">
          Use an .xlsx or CSV UTF-8 file. Its columns can have any names, and you see every row
          before it is saved.
        </AppText>
        <AppText variant="secondary">{kind.getHint(siteTime)}</AppText>
      </Card>
      <DetailPanel
        rows={{
          Needed: listFieldLabels(kind.requiredFields).join(', '),
          Optional: listFieldLabels(kind.optionalFields).join(', '),
        }}
      />
      <Panel>
        <MenuRow
          title="Get the template"
          hint="A CSV file with these columns"
          icon="share-outline"
          isCommand
          onPress={shareTemplate}
        />
        {kind.canUndo && (
          <MenuRow
            title="Earlier imports"
            hint="Undo one that was wrong"
            icon="arrow-undo-outline"
            tone="violet"
            onPress={() => navigation.navigate('BookingImports')}
          />
        )}
      </Panel>
    </>
  );
}
