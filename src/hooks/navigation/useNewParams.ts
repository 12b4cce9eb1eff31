import { useState } from 'react';

/**
 * A tab stays mounted, so a later link to it must replace the state that the user has chosen there.
 * `applyParams` is called during the render, and may only set the calling component's state.
 */
export function useNewParams<Params>(
  params: Params | undefined,
  applyParams: (params: Params) => void,
): void {
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    applyParams(params);
  }
}
