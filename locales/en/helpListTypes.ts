/** The HTML of each list type's help topic. */
export const helpListTypes = {
  standard: `
    <p>The everyday list. An item has a title, content or both, and can carry a date, phone number, website, address, location and attachments.</p>
    <p>In <b>Edit list</b>, choose check boxes, bullets, dashes, numbers or plain text, and how much of each item shows.</p>`,
  outline: `
    <p>Outlines go three levels deep and number themselves: 1, 1.1, 1.1.1. Bullets and dashes work too.</p>
    <ul>
      <li>A new row starts at the level of the row before it. Change that with the two buttons beside the add field.</li>
      <li>Swipe a row to <b>Indent</b> or <b>Outdent</b> it. A row can be only one level below the row above it.</li>
      <li>Tap a row’s arrow to fold it, or use <b>Level</b> to show just the first one or two levels.</li>
    </ul>
    <p>The rows inside a row always move, duplicate and delete along with it.</p>`,
  todo: `
    <p>Tasks in order of their due dates, with overdue ones in red and on the Today tab.</p>
    <p>Type “pay rent tomorrow 9am” and the date appears on a chip below the field. Tap the chip if it wasn’t meant as a date.</p>
    <p>The due date has its own check box. Tick it when the deadline is met but the task isn’t finished, and it stops being overdue.</p>`,
  shopping: `
    <p>Type “3 oranges, 500 g rice” to add two items with their amounts. If Puffling misreads something like “7 Up”, tap <b>Keep as typed</b>.</p>
    <p>Things you have bought before are suggested as you type, and picking a ticked one puts it back on the list.</p>
    <p>A price is per piece, or for the whole amount when the unit is a weight or a volume. The totals show what is left to buy and what is in the cart.</p>`,
  miniList: `
    <p>Each item holds a small checklist of its own, like a recipe and its ingredients.</p>
    <p>Add subitems when you edit an item, pressing Return after each. Tick them right in the list; the badge shows how many are done.</p>`,
  multiList: `
    <p>Each task has numbered steps. The row shows a progress bar and the next step, and its arrow shows them all.</p>
    <p>Add and reorder steps when you edit the task. Search finds the words in them too.</p>`,
  itinerary: `
    <p>A timeline of your trip, day by day. Each plan has a kind, a start, an optional end and a confirmation number. Attach the ticket as a PDF.</p>
    <p>Enter times as they are on the ticket. They never shift with the time zone, so a flight may land earlier than it left.</p>`,
  packWeight: `
    <p>Type “Tent 850 g” or “Socks 1.6 oz x2 worn” in the add field and press Return, or paste a line for each item. The category you pick there stays for the next items.</p>
    <p>Enter the weight of one piece and how many you carry. Type any unit, like “1.2 kg”, “1/2 lb” or “1 lb 4 oz”; Settings decides how weights are shown.</p>
    <p>Mark things <b>Worn</b> or <b>Consumable</b> and the rest is your base weight. The chart splits the total by category. A quantity of 0 keeps an item on the list without counting it.</p>
    <p>A tick means packed. You can import a LighterPack CSV file or your own gear sheet as it is: headings become categories, and totals are left out.</p>`,
  waypoints: `
    <p>The stops of a trail or a road trip, numbered in your manual order, each with a location, an optional mile marker and a contact. Rows show the straight-line distance from the stop before.</p>
    <p>To add stops quickly, type or paste lines like “Hauser Creek mile 15.4 32.6629, -116.5442” in the add field.</p>
    <p><b>Map &amp; Compass</b> shows the pins and points the way. GPX files go in and out.</p>`,
  mileage: `
    <p>Log each trip’s odometer readings and Puffling works out the distance, with totals by month.</p>
    <p>A new trip starts where that vehicle’s last one ended. Leave the end empty while you are still on the road.</p>`,
  expenditures: `
    <p>Record what you spent, to whom and how. The card shows the total, this month and each category. Choose <b>Refund</b> for money that came back.</p>
    <p>For a trip abroad, give the list its own currency in <b>Edit list</b>. That changes the symbol, never the number.</p>`,
  account: `
    <p>A register of deposits and withdrawals. Set the opening balance in <b>Edit list</b>. Each row shows the balance after it, in date order, however you sort or search.</p>
    <p>Tick an entry once it has cleared. Import your bank’s CSV statement, and add next month’s to the same list from <b>Review</b>. What the bank has posted arrives ticked, and declined payments are left out.</p>`,
  contacts: `
    <p>People by letter, with phone numbers, email, address and birthday. Call straight from the row, and attach a photo to replace the initials.</p>
    <p>Contacts exported from Google or Outlook as CSV import as they are. This list is separate from your phone’s own contacts.</p>`,
  business: `
    <p>Places worth remembering, with opening hours, a rating and one-tap calls, directions and websites.</p>
    <p>While editing, tap <b>Lookup</b> to fill in what Puffling knows about a town, an airport or a brand.</p>`,
  diary: `
    <p>Dated entries, newest first and grouped by month. A new entry starts at the current time and can have a mood, photos and a voice note.</p>
    <p>Diary dates never show up on the Today tab.</p>`,
  catalog: `
    <p>An inventory of what you own: maker, model, serial number, quantity, value and where it is kept. The total value is at the top.</p>
    <p>Attach a photo and the receipt, and you have what an insurer will ask for.</p>`,
  faq: `
    <p>Questions and answers, each under a short title. Tap a row’s arrow to show its answer. Search looks in the answers too.</p>`,
  faq2: `
    <p>Just questions and answers, without titles. The answer stays hidden until you tap the arrow, which also makes it good for testing yourself.</p>`,
  data: `
    <p>A table of your own. In <b>Edit list</b>, add columns and choose what goes in each: text, numbers, money, weights, dates and more.</p>
    <p>Columns of numbers get a sum and an average.</p>`,
} as const;
