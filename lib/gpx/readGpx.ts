import { commonFields } from '@/lib/fields/commonFields';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinLines } from '@/lib/import/cleanText';
import { enforceRowLimit, ImportRefusedError } from '@/lib/import/importLimits';
import { visitInBatches } from '@/lib/import/importProgress';
import type { FileContents, ImportContext, RowError, TextSource } from '@/lib/import/importTypes';
import { ListBuilder } from '@/lib/import/listBuilder';
import {
  getAttribute,
  getChildren,
  getChildText,
  getDescendantTexts,
  parseXml,
  XML_PROGRESS_FRACTION,
  type XmlElement,
} from '@/lib/import/parseXml';
import { NO_CATEGORY, type Item } from '@/lib/model/item';

/** The elements that fill a field. Every other one goes into the note, labelled. */
const MAPPED_ELEMENTS = new Set(['name', 'desc', 'cmt', 'type', 'url']);

export async function readGpx(source: TextSource, context: ImportContext): Promise<FileContents> {
  const { formatContext } = context;
  const { t } = formatContext;
  enforceRowLimit(source.text, /<(?:wpt|rtept)\b/, t);
  const layout = { rootName: 'gpx', childName: 'wpt' };
  const gpx = await parseXml(removeTrackPoints(source.text), layout, context);
  const builder = new ListBuilder(context);

  const routePoints = getChildren(gpx, 'rte').flatMap((route, index) => {
    const title = getChildText(route, 'name') ?? t('fileImport.gpx.route', { number: index + 1 });
    const sectionId = builder.ensureSection(title, String(index));
    return getChildren(route, 'rtept').map((point) => ({ point, sectionId }));
  });
  const waypoints = getChildren(gpx, 'wpt').map((point) => ({ point, sectionId: undefined }));
  const points = [...waypoints, ...routePoints];
  const trackCount = getChildren(gpx, 'trk').length;
  if (points.length === 0) {
    throw new ImportRefusedError(
      t(`fileImport.refusals.${trackCount ? 'onlyTracks' : 'noWaypoints'}`),
    );
  }
  if (trackCount > 0) builder.notices.add(t('fileImport.notices.tracks', { count: trackCount }));

  const errors: RowError[] = [];
  await visitInBatches(points, context, XML_PROGRESS_FRACTION, ({ point, sectionId }, index) => {
    const result = parseCoordinate(point, formatContext);
    if (!result.isValid) {
      errors.push({ row: index + 1, message: result.message });
      return;
    }
    const typeText = getChildText(point, 'type');
    const category = typeText ? builder.ensureCategory(typeText) : NO_CATEGORY;
    const coordinate = result.value as Item['coordinate'];
    const texts = readTexts(point, formatContext);
    builder.addItem(builder.createItem({ ...texts, coordinate, category, sectionId }));
  });

  const name = getChildText(getChildren(gpx, 'metadata')[0] ?? gpx, 'name') ?? source.defaultName;
  const lists = [builder.build(name, 'waypoints')];
  return { lists, errors, notices: [...builder.notices], questions: [] };
}

/** Track points are most of a recorded file, and parsing them would block input for seconds. */
function removeTrackPoints(text: string): string {
  const parts = text.split('</trkseg>');
  return parts
    .map((part, index) => (index < parts.length - 1 ? part.split('<trkseg', 1)[0] : part))
    .join('');
}

function parseCoordinate(point: XmlElement, context: FormatContext) {
  const text = ['lat', 'lon']
    .map((name) => getAttribute(point, name)?.replace(',', '.') ?? '?')
    .join(', ');
  return fieldKinds.coordinate.parseCsv(text, commonFields.coordinate, context);
}

function readTexts(point: XmlElement, { t }: FormatContext): Partial<Item> {
  const title = getChildText(point, 'name');
  // GPS units often repeat the name as the description and the comment.
  const notes = new Set([getChildText(point, 'desc'), getChildText(point, 'cmt')]);
  notes.delete(title);

  const labelledLines = getDescendantTexts(point)
    .filter(([name]) => !MAPPED_ELEMENTS.has(name))
    .map(([name, text]) =>
      name === 'ele' || name === 'sym' || name === 'time'
        ? t(`fileImport.gpx.${name}`, { text })
        : `${name}: ${text}`,
    );
  const [url, ...otherUrls] = [
    getChildText(point, 'url'),
    ...getChildren(point, 'link').map((link) => getAttribute(link, 'href')),
  ].filter(Boolean);
  return { title, url, content: joinLines([...notes, ...otherUrls, ...labelledLines]) };
}
