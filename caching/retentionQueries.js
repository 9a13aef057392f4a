import { createRecordQuery } from './recordQuery';
import { getRetentionPolicy } from '../api/retention';

export const retentionPolicyCollection = { name: 'retentionPolicies' };

export function createRetentionPolicyQuery(site) {
  return createRecordQuery(site, retentionPolicyCollection, site.id, getRetentionPolicy);
}
