/** Renames the database with its `-wal` and `-shm` files. Each call closes the connection first. */
export interface DatabaseFiles {
  /** Keeps the files under `name`. The repository then opens a new, empty database. */
  moveAside(name: string): Promise<void>;
  /** Undoes `moveAside`, and deletes the database that was created since. */
  moveBack(name: string): Promise<void>;
}
