import http from 'node:http';
import https from 'node:https';
import { useAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';

import { isAllowedAddress } from './addresses.js';

export const ADDRESS_ERROR_CODE = 'ADDRESS_NOT_ALLOWED';
export const TIMEOUT_ERROR_CODE = 'ABORT_ERR';

/** The agent checks each resolved address as it connects, so DNS rebinding cannot evade it. */
function createFilteringAgent(url, allowLoopback) {
  return useAgent(url.href, {
    allowPrivateIPAddress: true,
    filter(address) {
      if (isAllowedAddress(address, { allowLoopback })) return true;
      const error = new Error(`Address not allowed: "${address}"`);
      throw Object.assign(error, { code: ADDRESS_ERROR_CODE });
    },
  });
}

function buildSignedHeaders(secret, eventId, body) {
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': 'Gatebook',
    'webhook-id': eventId,
    'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
    'webhook-signature': new Webhook(secret).sign(eventId, sentAt, body),
  };
}

/** Resolves with the response's status. It follows no redirect and reads no response body. */
function postBody(url, body, requestOptions) {
  const transport = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    transport
      .request(url, { ...requestOptions, method: 'POST' }, (response) => {
        resolve(response.statusCode);
        response.destroy();
      })
      .on('error', reject)
      // A 101 response closes the request with neither a response nor an error.
      .on('close', () => reject(new Error('The request closed without a response')))
      .end(body);
  });
}

/**
 * Makes one attempt to deliver `event`, signed as Standard Webhooks describes. Never rejects.
 *
 * @param {{url: string, secret: string}} link
 * @param {{id: string, type: string, timestamp: Date, data: object}} event
 * @returns {Promise<{isDelivered: boolean, responseStatus?: number, errorCode?: string}>}
 */
export async function postEvent(link, { id, ...payload }, { timeoutMs, allowLoopback }) {
  const body = JSON.stringify(payload);
  try {
    const url = new URL(link.url);
    const responseStatus = await postBody(url, body, {
      headers: buildSignedHeaders(link.secret, id, body),
      agent: createFilteringAgent(url, allowLoopback),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { isDelivered: responseStatus >= 200 && responseStatus < 300, responseStatus };
  } catch (error) {
    // Only the code, because an error's other properties can hold the URL and its credentials.
    return { isDelivered: false, errorCode: error.code };
  }
}
