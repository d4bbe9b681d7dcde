import { useEffect } from 'react';
import { socketClient } from '@/services/SocketClient';

/** Keeps socket topics subscribed while the component is mounted. */
export function useTopics(topics: string[]): void {
  const joinedTopics = topics.join(' ');
  useEffect(() => {
    const cleanups = joinedTopics
      .split(' ')
      .filter(Boolean)
      .map((topic) => socketClient.subscribe(topic));
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [joinedTopics]);
}
