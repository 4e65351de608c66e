import type {Coordinates} from '../domain/coordinates';

export interface AddressClient {
  /** Rejects when the server is slow, unreachable, refuses, or sends a malformed response. */
  fetchAddress(coordinates: Coordinates): Promise<string>;
}
