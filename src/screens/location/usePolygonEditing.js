import { LIMITS, removeRepeatedVertices, validatePolygon } from '@constata/core';
import { useState } from 'react';
import { showToast } from '../../components';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useFieldValue } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';

// About a millimetre.
const COORDINATE_DECIMAL_COUNT = 8;

const roundDegrees = degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
const roundVertex = ({ lat, lon }) => ({ lat: roundDegrees(lat), lon: roundDegrees(lon) });

function buildOpenArea(vertices) {
  return vertices.length > 0 ? { polygon: removeRepeatedVertices(vertices), areaM2: null } : null;
}

function describeArea(area) {
  return { vertices: area?.polygon ?? [], isClosed: Boolean(area?.areaM2) };
}

/** Edits the area at `fieldPath`. Each step is an edit of the draft, so leaving loses nothing. */
export function usePolygonEditing(fieldPath) {
  const { t } = useTranslation('location');
  const editor = useDraftEditor();
  const applyEdits = useApplyEdits();
  const [previousAreas, setPreviousAreas] = useState([]);
  const { vertices, isClosed } = describeArea(useFieldValue(fieldPath));

  function showRefusal(errorCode, params) {
    showToast({ tone: 'warning', message: t(`errors.${errorCode}`, params) });
  }

  async function setArea(value) {
    const previousArea = editor.getValue(fieldPath);
    if (await applyEdits([{ fieldPath, value }])) {
      setPreviousAreas(areas => [...areas, previousArea]);
    }
  }

  function setClosedArea(nextVertices) {
    const { isValid, value, errorCode } = validatePolygon(nextVertices);
    return isValid ? setArea(value) : showRefusal(errorCode);
  }

  // Reads the draft again, because a position search calls this long after it was started.
  function addVertex(vertex) {
    const current = describeArea(editor.getValue(fieldPath));
    if (current.vertices.length >= LIMITS.polygonVertexCount) {
      showRefusal('tooManyVertices', { limit: LIMITS.polygonVertexCount });
    } else if (!current.isClosed) {
      setArea(buildOpenArea([...current.vertices, roundVertex(vertex)]));
    }
  }

  function moveVertex(vertexIndex, coordinate) {
    const nextVertices = vertices.map((vertex, index) =>
      index === vertexIndex ? roundVertex(coordinate) : vertex,
    );
    return isClosed ? setClosedArea(nextVertices) : setArea(buildOpenArea(nextVertices));
  }

  /** Reverts the last step. In a saved area it reopens the polygon, then removes vertices. */
  async function undoStep() {
    const value =
      previousAreas.length > 0
        ? previousAreas.at(-1)
        : buildOpenArea(isClosed ? vertices : vertices.slice(0, -1));
    if (await applyEdits([{ fieldPath, value }])) {
      setPreviousAreas(areas => areas.slice(0, -1));
    }
  }

  return {
    vertices,
    isClosed,
    addVertex,
    moveVertex,
    undoStep,
    closePolygon: () => setClosedArea(vertices),
  };
}
