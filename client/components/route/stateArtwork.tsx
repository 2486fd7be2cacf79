import type { ReactElement } from "react";

import {
  FinishMarker,
  GAP_PROPS,
  GapMarker,
  RouteStroke,
  SpikeMarker,
  StartMarker,
} from "./shapes";

/** A route that runs into a document. */
export function FilesArtwork(): ReactElement {
  return (
    <>
      <RouteStroke d="M38 118c22 2 22-30 40-28s12 22 32 20" tone="textTertiary" {...GAP_PROPS} />
      <RouteStroke d="M122 26h46l28 28v78q0 12-12 12h-62q-12 0-12-12v-94q0-12 12-12zM168 26v18q0 10 10 10h18" />
      <RouteStroke
        d="M128 122l11-15q3-4 7-2l9 5q5 2 7-3t-2-8l-6-5q-4-5 2-8l18-8"
        tone="fileSource"
        strokeWidth={4}
      />
      <RouteStroke d="M206 76c16-2 18 18 38 12" tone="textTertiary" {...GAP_PROPS} />
      <StartMarker x={38} y={118} />
    </>
  );
}

/** A route that passes through a watch as a heartbeat. */
export function WorkoutsArtwork(): ReactElement {
  return (
    <>
      <RouteStroke d="M34 112c24 4 24-30 44-29s12 4 24 3" tone="textTertiary" {...GAP_PROPS} />
      <RouteStroke d="M124 46h32q20 0 20 20v38q0 20-20 20h-32q-20 0-20-20v-38q0-20 20-20zM120 46l3-18q1-6 7-6h20q6 0 7 6l3 18M120 124l3 18q1 6 7 6h20q6 0 7-6l3-18M182 66v10" />
      <RouteStroke d="M115 86h11l7-18 12 36 7-18h13" tone="workoutSource" strokeWidth={4} />
      <RouteStroke d="M186 88c24 4 24 22 40 12s6-34 22-38" tone="textTertiary" {...GAP_PROPS} />
      <StartMarker x={34} y={112} />
    </>
  );
}

/** A broken route, stitched together. */
export function RepairsArtwork(): ReactElement {
  return (
    <>
      <RouteStroke d="M36 128l20-6q6-2 6-8l1-14q1-7 8-7l26 3" />
      <RouteStroke d="M183 74l18 2q6 0 8-5l6-17q2-6 8-6l21 2" />
      <RouteStroke d="M97 96c30 4 56-26 86-22" tone="fileSource" strokeWidth={4} />
      <RouteStroke
        d="M114 84l5 20M128 79l7 20M144 72l7 20M161 66l4 20"
        tone="fileSource"
        strokeWidth={2.5}
      />
      <StartMarker x={36} y={128} />
      <FinishMarker x={244} y={50} />
    </>
  );
}

/** A route that spikes, then stops short of its finish. */
export function ErrorArtwork(): ReactElement {
  return (
    <>
      <RouteStroke d="M36 120l22 4q6 1 9-4l9-15q3-5 9-4l19 4M122 108l17 4q6 1 9-3l10-13" />
      <RouteStroke d="M104 105l18-69v72" tone="danger" strokeWidth={2.5} />
      <RouteStroke d="M158 96c18-26 30-14 38-2s28 14 48-18" tone="warning" {...GAP_PROPS} />
      <SpikeMarker x={122} y={36} />
      <GapMarker x={158} y={96} />
      <StartMarker x={36} y={120} />
      <FinishMarker x={244} y={76} />
    </>
  );
}
