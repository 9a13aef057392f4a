import { Image, StyleSheet } from 'react-native';

import {
  deleteOrganisationLogo,
  getOrganisation,
  uploadOrganisationLogo,
} from '../../api/organisation';
import { organisationCollection } from '../../caching/organisationQueries';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DeleteRow from '../common/DeleteRow';
import Panel from '../common/Panel';

export default function LogoCard({ logoUrl }) {
  const { documentPicker } = useServices();
  const { saveRecord } = useServerWrite();

  const [chooseLogo, isUploading] = useCommand(async () => {
    const file = await documentPicker.pickFile();
    if (!file) return;
    const uploadLogo = (client) => uploadOrganisationLogo(client, file.uploadPart);
    await saveRecord(organisationCollection, uploadLogo).finally(file.releaseFile);
  });

  function deleteLogo() {
    return saveRecord(organisationCollection, async (client) => {
      await deleteOrganisationLogo(client);
      return getOrganisation(client);
    });
  }

  return (
    <>
      <Card>
        <AppText variant="title">Logo</AppText>
        {logoUrl ? (
          <Image
            source={{ uri: logoUrl }}
            alt="Your logo"
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <AppText variant="secondary">A PNG or JPEG file. It is printed on white.</AppText>
        )}
        <ActionButton
          label={logoUrl ? 'Replace logo' : 'Choose logo'}
          variant="secondary"
          icon="image-outline"
          isCompact
          isBusy={isUploading}
          onPress={chooseLogo}
        />
      </Card>
      {logoUrl && (
        <Panel>
          <DeleteRow recordName="logo" onDelete={deleteLogo} />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: '100%', height: 96 },
});
