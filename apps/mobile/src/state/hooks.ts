import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppDependencies } from '../dependencies';
import type { Runtime } from './runtime';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}

export function useServices(): Services {
  return useRuntime().services;
}

function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useDependencies and useServices require an AppProviders ancestor');
  return runtime;
}
