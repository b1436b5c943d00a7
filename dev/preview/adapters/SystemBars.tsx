import {useEffect} from 'react';
import {create} from 'zustand';

interface SystemBarsProps {
  style: 'light' | 'dark';
}

const useMountedBars = create<{stack: SystemBarsProps[]}>(() => ({stack: []}));

export function useStatusBarStyle() {
  return useMountedBars(({stack}) => stack.at(-1)?.style ?? 'dark');
}

export function SystemBars({style}: SystemBarsProps) {
  useEffect(() => {
    const entry = {style};
    useMountedBars.setState(({stack}) => ({stack: [...stack, entry]}));
    return () =>
      useMountedBars.setState(({stack}) => ({
        stack: stack.filter(otherEntry => otherEntry !== entry),
      }));
  }, [style]);

  return null;
}
