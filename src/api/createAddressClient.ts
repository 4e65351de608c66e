import axios from 'axios';
import * as v from 'valibot';
import {ADDRESS_TIMEOUT_MS} from '../domain/address';
import type {AddressClient} from '../services/AddressClient';
import type {operations} from './schema';

type AddressOperation = operations['getAddress'];
type AddressQuery = AddressOperation['parameters']['query'];
type AddressResponse =
  AddressOperation['responses'][200]['content']['application/json'];

const MAX_TEXT_LENGTH = 1000;

// A captive portal or a proxy can answer 200 with any body.
const RESPONSE_SCHEMA: v.GenericSchema<AddressResponse> = v.object({
  text: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(MAX_TEXT_LENGTH),
  ),
});

/** Without `baseUrl`, every lookup fails and no request is sent. */
export function createAddressClient(
  baseUrl: string | undefined,
): AddressClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: ADDRESS_TIMEOUT_MS,
    // React Native stores and sends cookies by default.
    withCredentials: false,
  });
  return {
    async fetchAddress({lat, lon}) {
      if (!baseUrl) {
        throw new Error('baseUrl must name the address server, got none');
      }
      const params: AddressQuery = {lat, lon};
      const {data} = await httpClient.get<unknown>('/address', {params});
      return v.parse(RESPONSE_SCHEMA, data).text;
    },
  };
}
