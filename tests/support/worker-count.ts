import { availableParallelism } from 'node:os';

/** A worker opens up to 22 connections, and PostgreSQL's default `max_connections` is 100. */
const MAX_WORKER_COUNT = 4;

export const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
