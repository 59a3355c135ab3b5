import {type TurboModule, TurboModuleRegistry} from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/**
 * Returns QANDIL_API_URL, which a release build requires (see babel.config.js).
 * A debug build without it uses API_PORT on the host from which Metro served the bundle.
 */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.QANDIL_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${process.env.API_PORT ?? 8000}`;
}
