import './notification-banners.css';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SystemActivityStore } from '../device/system-activity';
import logoUrl from '../logo.svg';

const MAX_VISIBLE_BANNER_COUNT = 3;

export function NotificationBanners({
  activity,
}: {
  activity: SystemActivityStore;
}): ReactElement {
  const banners = useStore(activity, state => state.banners);
  return (
    <div className="banners">
      {banners.slice(0, MAX_VISIBLE_BANNER_COUNT).map(({ id, title, body }) => (
        <div key={id} role="alert">
          <button
            type="button"
            className="banner"
            aria-label={title}
            aria-description={body}
            onClick={() => activity.setState({ pressedNotificationId: id })}
          >
            <img src={logoUrl} alt="" width={38} height={38} />
            <span className="banner-text">
              <strong>{title}</strong>
              {body}
            </span>
            <small>now</small>
          </button>
        </div>
      ))}
    </div>
  );
}
