import type {JSX} from 'react';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../../../app/domain/geo/sphere';
import type {Coordinate} from '../../../app/domain/geo/types';
import type {PreviewBridge} from '../bridge';
import {Buttons, NumberField, Section, Toggle} from './controls';

const STEP_M = 60;

function getNextPosition({lat, lon}: Coordinate, heading: number): Coordinate {
  const stepDegrees = STEP_M / METRES_PER_DEGREE;
  const radians = heading * RADIANS_PER_DEGREE;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    lat: Math.max(-90, Math.min(90, lat + stepDegrees * Math.cos(radians))),
    lon: wrapDegrees(lon + (stepDegrees * Math.sin(radians)) / lonScale),
  };
}

interface LocationSectionProps {
  phone: PreviewBridge;
  startPosition: Coordinate;
}

export function LocationSection({
  phone,
  startPosition,
}: LocationSectionProps): JSX.Element {
  const {device} = phone.fake;
  const {position, heading} = device.getState();
  const setPosition = (next: Coordinate | null) =>
    device.setState({position: next});

  function moveToMapCenter(): void {
    const center = phone.getVisibleMap()?.getCenter().wrap();
    if (center) {
      setPosition({lat: center.lat, lon: center.lng});
    }
  }

  return (
    <Section title="Location">
      <Toggle
        label="GPS fix"
        value={position !== null}
        onChange={hasFix => setPosition(hasFix ? startPosition : null)}
      />
      {position && (
        <>
          <NumberField
            label="Latitude"
            value={Number(position.lat.toFixed(5))}
            min={-90}
            max={90}
            onChange={lat => setPosition({...position, lat})}
          />
          <NumberField
            label="Longitude"
            value={Number(position.lon.toFixed(5))}
            min={-180}
            max={180}
            onChange={lon => setPosition({...position, lon})}
          />
          <Buttons
            actions={{
              [`Walk ${STEP_M} m`]: () =>
                setPosition(getNextPosition(position, heading ?? 0)),
              'Go to map centre': moveToMapCenter,
            }}
          />
        </>
      )}
      <Toggle
        label="Compass"
        value={heading !== null}
        onChange={hasCompass =>
          device.setState({heading: hasCompass ? 0 : null})
        }
      />
      {heading !== null && (
        <label className="row">
          Heading {heading}°
          <input
            type="range"
            max={359}
            value={heading}
            onChange={({target}) =>
              device.setState({heading: target.valueAsNumber})
            }
          />
        </label>
      )}
    </Section>
  );
}
