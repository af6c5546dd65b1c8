import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Plan'][]>} From the lowest plan to the highest. */
export function listPlans() {
  return sendRequest('GET', '/billing/plans');
}

/**
 * @param {Schemas['PurchaseRequest']} data
 * @returns {Promise<Schemas['Profile']>}
 */
export function recordPurchase(data) {
  return sendRequest('POST', '/billing/purchases', { data });
}
