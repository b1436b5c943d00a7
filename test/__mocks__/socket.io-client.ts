// Jest uses this file in place of the package in every test.
import {FakeSocket} from '../fake-api/sockets';

export function io(url: string, options: FakeSocket['options']): FakeSocket {
  return new FakeSocket(url, options);
}
