import { useState } from 'react';
import { HeaderPill } from '../controls/HeaderPill';

/** The header pill of the filter `title`. `renderSheet(onClose)` runs only while its menu is open. */
export function MenuPill({ icon, title, valueText, renderSheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderPill
        hasMenu
        icon={icon}
        title={valueText}
        label={`${title}: ${valueText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
