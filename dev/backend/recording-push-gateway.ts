import type { Logger } from 'pino';
import type {
  PushData,
  PushGateway,
} from '../../src/backend/push/push-gateway';

export interface RecordedSend {
  userIds: string[];
  title: string;
  body: string;
  data: PushData;
}

export interface RecordingPushGateway {
  /** In the order of the calls. */
  sends: RecordedSend[];
  /** Returns a gateway that logs and records each send, then forwards it to `target`. */
  wrapGateway: (target: PushGateway) => PushGateway;
}

export function createRecordingPushGateway(
  logger: Logger,
): RecordingPushGateway {
  const sends: RecordedSend[] = [];
  return {
    sends,
    wrapGateway: target => ({
      registerToken: target.registerToken,
      send: (userIds, title, body, data) => {
        const send = { userIds, title, body, data };
        sends.push(send);
        logger.info(send, 'push sent');
        return target.send(userIds, title, body, data);
      },
    }),
  };
}
