import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Lantern} from '../../assets/Lantern';
import {NightSky} from '../../assets/NightSky';
import type {IconGlyph} from '../../constants/icons';
import {discColors} from '../../constants/theme';
import {AppText} from '../base/AppText';
import {IconDisc} from '../base/IconDisc';

/** Below this height, the full illustration would push the buttons off the screen. */
const SHORT_SCREEN_HEIGHT = 750;

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Drawn on the illustration's corner, to tell this state from an empty one. */
  badge?: IconGlyph;
  /** For a section of a screen instead of the whole screen. */
  isCompact?: boolean;
}>;

/** An illustrated message. `children` are its buttons. */
export function EmptyState({
  title,
  message,
  badge,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const isSmall =
    useWindowDimensions().height < SHORT_SCREEN_HEIGHT || isCompact;
  const size = isSmall ? 96 : 168;
  return (
    <View
      className={clsx(
        'items-center',
        isSmall ? 'gap-3 py-4' : 'gap-5 pb-4 pt-14',
      )}>
      <View>
        <View
          className="items-center overflow-hidden rounded-full"
          style={{width: size, height: size}}>
          <NightSky />
          <Lantern size={size * 0.82} cordLength={size * 0.12} />
        </View>
        {badge && (
          <View className="absolute bottom-0 end-0 rounded-full border-4 border-page">
            <IconDisc
              icon={badge}
              size={size * 0.28}
              backgroundColor={discColors.peach}
            />
          </View>
        )}
      </View>
      <View className="w-full gap-2 px-3">
        <AppText
          role="heading"
          variant={isCompact ? 'label' : 'heading'}
          className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="muted"
            className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children && <View className="w-full gap-3">{children}</View>}
    </View>
  );
}
