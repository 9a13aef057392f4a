import { NOT_NOTIFIED_MESSAGE } from '@gatebook/domain/accessControlFields';
import { randomUUID } from 'node:crypto';

import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { clearLinkFailures } from '../sites/queries.js';
import { FIRST_ATTEMPT_TIMEOUT_MS } from './delivery.js';
import { findLink, regenerateSecret } from './queries.js';
import { ADDRESS_ERROR_CODE, postEvent, TIMEOUT_ERROR_CODE } from './webhook.js';

// Below the app's request timeout of 10 s.
const TEST_TIMEOUT_SECONDS = 5;
const CERTIFICATE_ERROR_CODE_PATTERN = /CERT|UNABLE_TO_VERIFY/;

function describeTestResult({ isDelivered, responseStatus, errorCode }) {
  if (isDelivered) return 'The access system received the test event';
  if (responseStatus >= 400) return `The access system answered with error ${responseStatus}`;
  if (responseStatus >= 300) return 'The access system answered with a redirect. Use the final URL';
  if (errorCode === ADDRESS_ERROR_CODE) return 'The server is not allowed to call this address';
  if (errorCode === TIMEOUT_ERROR_CODE) {
    return `The access system did not answer within ${TEST_TIMEOUT_SECONDS} seconds`;
  }
  if (CERTIFICATE_ERROR_CODE_PATTERN.test(errorCode)) {
    return "The server does not trust the access system's certificate";
  }
  return 'The server could not connect to the access system';
}

function describeSlowDelivery(durationMs) {
  const seconds = Math.ceil(durationMs / 100) / 10;
  return (
    `The access system received the test event, but took ${seconds} seconds to answer. Check-ins ` +
    `wait only ${FIRST_ATTEMPT_TIMEOUT_MS / 1000} seconds, so guards will see "${NOT_NOTIFIED_MESSAGE}"`
  );
}

async function getLink(db, user, siteId) {
  return requireSiteRecord(user, await findLink(db, siteId));
}

function recordSiteAction(db, user, siteId, action) {
  return recordAudit(db, user, { recordType: 'site', action, newValues: { id: siteId, siteId } });
}

export async function getSecret(db, user, siteId) {
  const { secret } = await getLink(db, user, siteId);
  return { secret };
}

export async function replaceSecret(db, user, siteId) {
  await getLink(db, user, siteId);
  await regenerateSecret(db, siteId);
  await recordSiteAction(db, user, siteId, 'replace_signing_secret');
}

async function getConfiguredLink(db, user, siteId) {
  const link = await getLink(db, user, siteId);
  if (!link.url) throw new ApiError('access_control_not_configured');
  return link;
}

export async function recordTestEvent(db, user, siteId) {
  await getConfiguredLink(db, user, siteId);
  await recordSiteAction(db, user, siteId, 'send_test_event');
}

export async function sendTestEvent({ db, config, user, params: { id: siteId } }) {
  const link = await getConfiguredLink(db, user, siteId);
  const event = { id: randomUUID(), type: 'link.test', timestamp: new Date(), data: { siteId } };
  const startTime = performance.now();
  const result = await postEvent(link, event, {
    timeoutMs: TEST_TIMEOUT_SECONDS * 1000,
    allowLoopback: config.accessControlAllowLoopback,
  });
  const durationMs = performance.now() - startTime;
  if (result.isDelivered && durationMs > FIRST_ATTEMPT_TIMEOUT_MS) {
    return { isDelivered: true, isSlow: true, message: describeSlowDelivery(durationMs) };
  }
  if (result.isDelivered) await clearLinkFailures(db, siteId);
  return { isDelivered: result.isDelivered, message: describeTestResult(result) };
}
