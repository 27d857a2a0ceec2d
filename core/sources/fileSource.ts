/** The one contract behind which every place that holds files sits. */
export interface FileSource {
    /** The folder that Files shows first. */
    home(): Promise<string>;
}
