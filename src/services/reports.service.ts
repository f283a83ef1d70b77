import { DisplayableError } from '../../domain/errors';
import { truncateText } from '../../domain/food';
import { redactPersonalDetails } from '../../domain/labs/redactPersonalDetails';
import {
  MAX_REPORT_TEXT_LENGTH,
  MAX_REPORT_TITLE_LENGTH,
  type ReportExplanation,
  type ReportReview,
} from '../../domain/records/kinds/aiModules';
import type { Profile } from '../../domain/records/kinds/profile';
import { toLocalDateTime } from '../../domain/time/localTime';
import { Observable } from '../helpers/observable.helper';
import type { Ports } from '../ports';
import type { PickedFile } from '../ports/filePicker';
import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../types/record.type';
import type { AttachmentService } from './attachments.service';
import { readImageText, readPdfText, type PageProgress } from './documentText.service';

type ReportRecord = StoredRecord<'report'>;

export interface ReportJob {
  progress?: PageProgress;
}

/** Stores, reads, explains and deletes one account's reports. */
export class ReportService {
  /** By report id. A report that is `reading` or `explaining` without a job was interrupted. */
  readonly jobs = new Observable<Record<string, ReportJob | undefined>>({});

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'fileStore' | 'textReader'>,
    private readonly store: RecordStore,
    private readonly attachments: AttachmentService,
  ) {}

  /** The caller still releases `file`. */
  addReport(file: PickedFile, title: string): Promise<ReportRecord> {
    const recordId = this.store.generateId();
    return this.attachments.storeFile(
      { recordId, file, allowedFormats: ['pdf', 'jpg', 'png'] },
      ({ key, ...attachment }) => {
        const data: ReportRecord['data'] = {
          ...attachment,
          at: toLocalDateTime(this.ports.clock.now()),
          title: truncateText(title, MAX_REPORT_TITLE_LENGTH),
          fileKey: key,
          extractedText: '',
          status: 'reading',
        };
        return this.store.create('report', data, recordId);
      },
    );
  }

  /** Leaves the report in `review`, or in `failed` when its file cannot be read. */
  readReport(report: ReportRecord, profile: Profile): Promise<void> {
    return this.runJob(report.id, async () => {
      const uri = await this.ports.fileStore.get(report.data.fileKey);
      if (!uri) {
        throw new DisplayableError(
          'FileStore has no file for fileKey',
          'The file is only on the phone where you added it. Open it there, or add it again here.',
        );
      }
      try {
        const extractedText = await this.extractText(report, uri, profile);
        await this.updateIfPresent(report.id, {
          status: 'review',
          extractedText,
          failure: undefined,
        });
      } catch (error) {
        if (!(error instanceof DisplayableError)) throw error;
        await this.updateIfPresent(report.id, { status: 'failed', failure: error.displayMessage });
      }
    });
  }

  /** The text and its explanation are saved together, so a failure leaves the report as it was. */
  explainReport(
    { id, data }: ReportRecord,
    review: ReportReview,
    requestExplanation: (text: string) => Promise<ReportExplanation>,
  ): Promise<void> {
    return this.runJob(id, async () => {
      await this.updateIfPresent(id, { status: 'explaining' });
      try {
        const explanation = await requestExplanation(review.extractedText);
        await this.updateIfPresent(id, { ...review, status: 'ready', explanation });
      } catch (error) {
        await this.updateIfPresent(id, { status: data.explanation ? 'ready' : 'review' });
        throw error;
      }
    });
  }

  private async extractText(report: ReportRecord, uri: string, profile: Profile): Promise<string> {
    const { textReader } = this.ports;
    const recognisedText =
      report.data.mimeType === 'application/pdf'
        ? await readPdfText(textReader, uri, progress => this.setJob(report.id, { progress }))
        : await readImageText(textReader, uri);
    const text = redactPersonalDetails(recognisedText, profile);
    if (text.length <= MAX_REPORT_TEXT_LENGTH) return text;
    throw new DisplayableError(
      `Text length ${text.length} exceeds ${MAX_REPORT_TEXT_LENGTH}`,
      `This report has more than ${MAX_REPORT_TEXT_LENGTH} characters. Add just the pages you need.`,
    );
  }

  /** The user may delete a report while its job runs. */
  private async updateIfPresent(id: string, changes: Partial<ReportRecord['data']>): Promise<void> {
    const current = await this.store.get('report', id);
    if (current) await this.store.update(current, changes);
  }

  private async runJob(id: string, task: () => Promise<void>): Promise<void> {
    if (this.jobs.get()[id]) return;
    this.setJob(id, {});
    try {
      await task();
    } finally {
      this.setJob(id, undefined);
    }
  }

  private setJob(id: string, job: ReportJob | undefined): void {
    this.jobs.set({ ...this.jobs.get(), [id]: job });
  }
}
