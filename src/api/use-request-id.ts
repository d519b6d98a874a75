import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives equal request bodies one `requestId`. A retry then creates no second
 * record, and a changed body is never answered with the record of an earlier one.
 */
export function useRequestId(): (body: object) => string {
  const idsByBodyRef = useRef(new Map<string, string>());
  return (body) => {
    const key = JSON.stringify(body);
    const requestId = idsByBodyRef.current.get(key) ?? randomUUID();
    idsByBodyRef.current.set(key, requestId);
    return requestId;
  };
}
