import { afterAll } from 'vitest';
import { closeServers } from './server';

afterAll(closeServers);
