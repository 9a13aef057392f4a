import { createOrganisationShape } from '@gatebook/domain/organisation';
import { z } from 'zod';

import { createPatchSchema } from '../http/schemas.js';
import { encodePhoto, PHOTO_UPLOAD } from '../media/photoEncoding.js';
import { getOrganisation, removeLogo, replaceLogo, updateOrganisation } from './service.js';

const MAX_LOGO_SIDE_PX = 800;

const organisationSchema = z
  .object({
    id: z.guid(),
    name: z.string().nullable(),
    logoUrl: z.string().nullable().meta({ description: 'A data URL.' }),
  })
  .meta({ id: 'Organisation' });

export const organisationRoutes = [
  {
    operationId: 'getOrganisation',
    summary: 'Get the name and logo that head each PDF',
    method: 'get',
    path: '/organisation',
    role: 'admin',
    response: organisationSchema,
    handleRequest: ({ db }) => getOrganisation(db),
  },
  {
    operationId: 'updateOrganisation',
    summary: "Change the organisation's name, as an organisation admin",
    method: 'patch',
    path: '/organisation',
    role: 'admin',
    body: createPatchSchema(createOrganisationShape(z)).meta({ id: 'OrganisationChanges' }),
    response: organisationSchema,
    writeRecord: updateOrganisation,
    readRecord: getOrganisation,
  },
  {
    operationId: 'uploadOrganisationLogo',
    summary: 'Replace the logo with a PNG, JPEG or WebP file, as an organisation admin',
    method: 'post',
    path: '/organisation/logo',
    role: 'admin',
    upload: PHOTO_UPLOAD,
    body: z.object({}),
    response: organisationSchema,
    prepareInput: ({ file }) => encodePhoto(file, MAX_LOGO_SIDE_PX),
    writeRecord: replaceLogo,
    readRecord: getOrganisation,
  },
  {
    operationId: 'deleteOrganisationLogo',
    summary: 'Remove the logo, as an organisation admin',
    method: 'delete',
    path: '/organisation/logo',
    role: 'admin',
    writeRecord: removeLogo,
  },
];
