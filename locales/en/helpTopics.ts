/** Each `body` is HTML with the tags h2, p, ul, ol, li and b. */
export const helpTopics = {
  gettingStarted: {
    title: 'Getting started',
    summary: 'Your first list in half a minute',
    body: `
      <ol>
        <li>On the Lists tab, tap <b>+</b> and choose <b>New list</b>.</li>
        <li>Give it a name and tap <b>Save</b>.</li>
        <li>Type an item and press Return. The keyboard stays open for the next one.</li>
        <li>Tap a check box to tick it, or tap the row to see everything about it.</li>
      </ol>
      <p>Have a list somewhere else? Copy it and paste it into the add field. Each line becomes an item.</p>
      <h2>Keep things tidy</h2>
      <p><b>Sections</b> are headings that fold away, on the Lists tab and inside a list. A <b>bundle</b> holds lists that belong together, like everything for one trip, and is shared as one file.</p>
      <h2>Use a list again</h2>
      <p>Choose <b>Uncheck all</b> from the list’s menu, or duplicate the list and choose <b>Copy and uncheck all</b> to keep the original as a template.</p>`,
  },
  gestures: {
    title: 'Gestures',
    summary: 'Swipe, hold, drag and undo',
    body: `
      <ul>
        <li><b>Tap</b> a check box, bullet or number to tick the item.</li>
        <li><b>Tap</b> a row to open Quick Look.</li>
        <li><b>Swipe</b> a list or an item left or right for its actions. The rest are behind <b>More</b>.</li>
        <li><b>Touch and hold</b> for all of them at once. On a section heading, this lets you rename, move or delete the section.</li>
      </ul>
      <h2>Move or change several items</h2>
      <p>Choose <b>Select and reorder</b> from the list’s menu. Drag a row by its handle, even into another section, or select several rows to complete, move or delete them together.</p>
      <h2>Changed your mind?</h2>
      <p>Tap <b>Undo</b> in the message at the bottom. Deleted lists and items also wait for 30 days in <b>Recently deleted</b>, on the Files tab.</p>
      <p>With VoiceOver or TalkBack, each row offers the same actions in its actions menu.</p>`,
  },
  listOptions: {
    title: 'List options',
    summary: 'Markers, sorting and categories',
    body: `
      <p>Choose <b>Edit list</b> from a list’s menu. The preview shows each change before you save.</p>
      <ul>
        <li><b>Marker</b>: check boxes, bullets, dashes, numbers or plain text.</li>
        <li><b>Layout</b>: title and content, content only, or one compact line.</li>
        <li><b>Separate Completed section</b> moves ticked items to the end. Unticking puts them back where they were.</li>
        <li><b>Condensed</b> shortens the rows of Shopping, MiniList, Mileage and Diary lists.</li>
      </ul>
      <h2>Categories and sorting</h2>
      <p>Type categories with commas between them, like “Food, Shelter”. Sorting by category follows that order, with “None” last. You can also sort by date or title without losing your manual order.</p>
      <h2>Changing the type</h2>
      <p>Nothing is lost. Puffling tells you which fields the new type hides, and they return if you change back.</p>`,
  },
  threeStates: {
    title: 'Three states',
    summary: 'Set items aside for later',
    body: `
      <p>An item is normally open or completed. Turn on <b>Three states</b> in <b>Edit list</b> and it can also be <b>inactive</b>: still on the list, but not needed this time.</p>
      <p>Touch and hold an item and choose <b>Mark inactive</b>. Inactive items count in no total and no progress ring.</p>
      <h2>One master list for every trip</h2>
      <p>Keep everything you might pack in one list, mark the snow gear inactive in summer, and turn on <b>Hide inactive items</b>. Turn it off again to bring things back.</p>`,
  },
  search: {
    title: 'Search',
    summary: 'In one list or all of them',
    body: `
      <p><b>Search everything</b> on the Lists tab looks through every list. <b>Search</b> inside a list narrows that list.</p>
      <p>Both look at titles, notes, phone numbers, addresses, categories, subitems and the other text fields, and match any part of a word. Capitals and accents don’t matter: “cafe” finds “Café”.</p>
      <p>Matches show even when their section or outline row is folded. Totals keep covering the whole list while you search.</p>`,
  },
  today: {
    title: 'Today and reminders',
    summary: 'Dates, notifications and repeats',
    body: `
      <p>Give any item a date and tag it <b>Due</b>, <b>Reservation</b>, <b>Appointment</b> or <b>About</b>. The Today tab gathers them from all your lists. Only an open due date becomes overdue. Swipe a row there to move it to another day.</p>
      <h2>Reminders</h2>
      <p>Choose a <b>Reminder</b> below the date when you edit an item. For a date without a time, it counts from 9 in the morning. From the notification you can open the item, complete it or snooze it for an hour.</p>
      <p>Puffling schedules your next 60 reminders and adds more whenever you open it. Android may deliver one a little late to save battery.</p>
      <h2>Repeats</h2>
      <p>Choose <b>Repeat</b> for something daily, on weekdays, weekly, monthly or yearly. The next one appears when you tick it, so tick a repeating appointment too. If it was overdue, the dates you missed are skipped.</p>`,
  },
  attachments: {
    title: 'Attachments',
    summary: 'Photos, PDFs and voice notes',
    body: `
      <p>Edit any item and tap <b>Photo</b>, <b>Camera</b>, <b>PDF</b> or <b>Audio</b>. Tap an attachment in Quick Look to zoom, read or play it.</p>
      <p>An attachment can be up to 20 MB, and a recording up to 30 minutes. If a call comes in or you leave the app, the recording stops and is kept.</p>
      <p>Puffling removes the place where a photo was taken when you attach it, so sharing a list doesn’t give it away. Very large photos are made smaller. The originals in your photo library stay as they are.</p>
      <p>Attachments travel in Puffling files and backups, but not in CSV files.</p>
      <h2>Freeing up space</h2>
      <p><b>Media</b>, on the Files tab, shows each file’s size and which items use it. Files that nothing needs any more are removed only when you tap <b>Remove unused</b>.</p>`,
  },
  places: {
    title: 'Places and maps',
    summary: 'GPS, lookup and the compass',
    body: `
      <p>Any item can have an address and a location. Type or paste coordinates, like 39.7392, −104.9903 or 39°44′21″N 104°59′25″W, or tap <b>Get GPS</b>. It listens for five seconds at most, and only when you tap it.</p>
      <p>In Quick Look, <b>Map</b> and <b>Directions</b> open the maps app that you chose in Settings.</p>
      <h2>Lookup</h2>
      <p>In a Businesses list, <b>Lookup</b> finds towns, airports and well-known brands without a connection. It doesn’t know street addresses.</p>
      <h2>Map &amp; Compass</h2>
      <p>A Waypoints list shows its pins in order. Drag a pin to move it; on iPhone and iPad, touch and hold it first. After <b>Get GPS</b>, the arrow points to the selected waypoint. The built-in map shows coasts and borders, and a plain grid when you zoom in closer, so bring a proper map on the trail.</p>`,
  },
  files: {
    title: 'Files and CSV',
    summary: 'Share, import, export and print',
    body: `
      <p>Touch and hold a list or a bundle and choose <b>Share</b>.</p>
      <ul>
        <li>A <b>Puffling file</b> keeps everything, attachments included.</li>
        <li>An <b>encrypted</b> one opens only with a key. Send the key another way, and keep it: nobody can recover it.</li>
        <li><b>CSV</b> opens in any spreadsheet. You can also share Markdown or plain text, GPX for waypoints and OPML for outlines, or print.</li>
      </ul>
      <h2>Bringing lists in</h2>
      <p>Open or share a file in Puffling, or tap the import button on the Files tab. It waits in <b>Shared Files</b> until you load or discard it. Loading never replaces a list that you have.</p>
      <p>Bank statements, LighterPack, Todoist, and Google or Outlook contacts are recognized. <b>Review</b> shows how the rows were read, and can add them to a list that you already have.</p>
      <p>A file can hold up to 100,000 rows, and be up to 20 MB as CSV or 100 MB as a Puffling file.</p>`,
  },
  backups: {
    title: 'Backups and cloud',
    summary: 'Keep lists safe, or change phones',
    body: `
      <p>Puffling makes a backup on each day that you use it, unless nothing has changed, and keeps the last seven. They live on this device, so they protect you from mistakes but not from losing it.</p>
      <h2>A copy somewhere else</h2>
      <p>Under <b>Backups</b> on the Files tab, tap <b>Back up everything</b> and save the file to your drive or computer. To move to a new phone, open that file there and tap <b>Restore</b>.</p>
      <p>Restoring shows you what is inside first, and keeps your current lists as a backup for 30 days. To go back to an earlier day, tap its backup under <b>On this device</b>.</p>
      <h2>Cloud save</h2>
      <p>Turn on <b>Cloud save</b> in Settings to keep copies of changed lists in your own drive. Android saves them to a folder that you choose. On iPhone and iPad, the Files tab shows what is waiting, and you save it with a tap, then tell Puffling that you did. Offline, lists wait. These are copies: they don’t sync between devices.</p>`,
  },
  watch: {
    title: 'Watch',
    summary: 'Tick checklists from your wrist',
    body: `
      <p>This needs an Android edition of Puffling with the Wear OS link, and Puffling on the watch. Apple Watch isn’t supported.</p>
      <ol>
        <li>In Settings, open <b>Watch</b> and choose your paired watch.</li>
        <li>Touch and hold a checklist and choose <b>Send to watch</b>.</li>
        <li>Tap items on the watch to tick them, even away from your phone.</li>
      </ol>
      <p>Ticks come back when both apps are open and in range, or when you tap <b>Sync now</b>. If the watch can’t be reached, the list waits in a queue. If you changed the same item equally often on both, the phone wins.</p>`,
  },
  tablets: {
    title: 'Tablets',
    summary: 'The sidebar and editor windows',
    body: `
      <p>On a wide screen, your lists stay in a sidebar and the open list sits beside them.</p>
      <p>In landscape, an item’s editor opens in its own window, and the list stays usable next to it. Drag a window by its title bar. Two items can be open at once, and rotating keeps what you typed.</p>
      <p>These windows live inside Puffling. To work beside another app, use your tablet’s split screen.</p>`,
  },
  privacy: {
    title: 'Privacy',
    summary: 'What stays on your device: all of it',
    body: `
      <p>Puffling has no account, no server, no ads and no tracking. Your lists leave this device only when you share, print or save them somewhere, send them to your watch, or through your device’s own backup.</p>
      <ul>
        <li><b>Location</b> is used only when you tap Get GPS, never in the background.</li>
        <li>The <b>camera</b> and <b>microphone</b> are used only when you attach a photo or a recording.</li>
        <li><b>Reminders</b> are scheduled on the device itself.</li>
        <li><b>Lookup</b> and the <b>map</b> use data inside the app.</li>
      </ul>
      <p>Opening a website or directions passes that address to your browser or maps app.</p>`,
  },
} as const;
