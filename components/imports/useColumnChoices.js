import { useServices, useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/async';

// A date, a time or a group's name belongs to one file, and would be wrong for the next.
const REUSABLE_DEFAULT_FIELDS = [
  'company',
  'destination',
  'hostName',
  'purpose',
  'reason',
  'timezone',
  'vehicleType',
];

/**
 * Stores `{columns, defaults}` on the device, by site, kind and the file's headers. A storage error
 * is ignored: the user then chooses again.
 */
export function useColumnChoices(kindName) {
  const { hashSha256 } = useServices();
  const { storage } = useStores();
  const { site } = useSession();

  // Hashed, because a file's first row can be a person's details.
  async function getStorageKey({ headers }) {
    const headerHash = await hashSha256(JSON.stringify(headers.map(({ name }) => name).sort()));
    return `importColumns/${site.id}/${kindName}/${headerHash}`;
  }

  async function loadChoice(mapping) {
    const storageKey = await getStorageKey(mapping);
    return storage.getItem(storageKey).then(JSON.parse).catch(ignoreError);
  }

  async function saveChoice(mapping, { columns, defaults }) {
    const reusableEntries = Object.entries(defaults).filter(([field]) =>
      REUSABLE_DEFAULT_FIELDS.includes(field)
    );
    const value = JSON.stringify({ columns, defaults: Object.fromEntries(reusableEntries) });
    await storage.setItem(await getStorageKey(mapping), value).catch(ignoreError);
  }

  return { loadChoice, saveChoice };
}
