interface Configuration {
  addressServerUrl: string | undefined;
  /** Undefined when there is no key or the tile map is disabled. */
  tileMapApiKey: string | undefined;
}

/** Reads the variables of .env.example. A missing or blank one takes its default. */
export function parseConfiguration(
  variables: Record<string, string | undefined>,
): Configuration {
  const readVariable = (name: string): string | undefined =>
    variables[name]?.trim() || undefined;
  const isTileMapEnabled = readVariable('TILE_MAP_ENABLED') !== 'false';
  return {
    addressServerUrl: readVariable('ADDRESS_SERVER_URL'),
    tileMapApiKey: isTileMapEnabled
      ? readVariable('GOOGLE_MAPS_API_KEY')
      : undefined,
  };
}
