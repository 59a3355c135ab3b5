import {test} from '@playwright/test';
import {captureScene, type Scene} from './captureScene';
import type {ApiPath} from './createSceneContext';

/** Registers one scene, which is written to build/screenshots/`name`.png. */
export function defineScene(name: string, scene: Scene) {
  test(name, ({browser}) => captureScene(browser, name, scene));
}

/** Registers the loaded, loading, error and offline scenes of a screen that loads `apiPath`. */
export function defineScreenScenes(
  name: string,
  {apiPath, height, ...scene}: Scene & {apiPath: ApiPath},
) {
  defineScene(`${name}-loaded`, {...scene, height});
  defineScene(`${name}-loading`, {
    ...scene,
    isLoading: true,
    prepare: async context => {
      await scene.prepare?.(context);
      await context.stallRequests(apiPath);
    },
  });
  defineScene(`${name}-error`, {
    ...scene,
    prepare: async context => {
      await scene.prepare?.(context);
      await context.failRequests(apiPath);
    },
  });
  defineScene(`${name}-offline`, {
    ...scene,
    open: async context => {
      await scene.open?.(context);
      await context.waitUntilLoaded();
      await context.goOffline();
    },
  });
}
