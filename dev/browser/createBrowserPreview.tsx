import type { ComponentType } from 'react'
import { AppRoot } from '@/AppRoot'
import { createBrowserDependencies } from './browserDependencies'
import { installBrowserShims } from './browserShims'
import { PreviewFrame } from './PreviewFrame'

export function createBrowserPreview(): ComponentType {
  installBrowserShims()
  const dependencies = createBrowserDependencies(new URLSearchParams(window.location.search))

  return function BrowserPreview() {
    return (
      <PreviewFrame>
        <AppRoot dependencies={dependencies} />
      </PreviewFrame>
    )
  }
}
